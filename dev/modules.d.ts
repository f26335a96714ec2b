declare module '*.css';

declare module '*.doc' {
  const assetId: number;
  export default assetId;
}

declare module '*.docx' {
  const assetId: number;
  export default assetId;
}
