import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { OverlayModal, type OverlayPlacement } from './OverlayModal';

export interface OverlayController {
  /**
   * Shows a dialog or a sheet. Resolves to the value passed to close, or to null when the user dismisses
   * it or another overlay is open. It resolves only after the modal has gone, because iOS presents one
   * modal at a time and the caller may open a picker, a share sheet or another overlay next.
   */
  showOverlay<Result>(
    placement: OverlayPlacement,
    renderContent: (close: (result: Result | null) => void) => ReactNode,
  ): Promise<Result | null>;
  /** Closes the open overlay, if any, as if the user had dismissed it. */
  dismissOverlay(): void;
}

interface OpenOverlay {
  placement: OverlayPlacement;
  content: ReactNode;
  isClosing: boolean;
  resolveResult: () => void;
}

const OverlayContext = createContext<OverlayController | null>(null);

export function useOverlay(): OverlayController {
  const controller = useContext(OverlayContext);
  if (!controller) throw new Error('useOverlay was called outside OverlayProvider');
  return controller;
}

/** Owns the app's only Modal. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlay, setOverlay] = useState<OpenOverlay | null>(null);
  const [modalKey, setModalKey] = useState(0);
  const isOpen = useRef(false);

  const controller = useMemo<OverlayController>(() => {
    /** The first call decides the result; a second tap during the exit animation changes nothing. */
    function startClosing(changes: Partial<OpenOverlay>): void {
      setOverlay((current) =>
        current?.isClosing === false ? { ...current, ...changes, isClosing: true } : current,
      );
    }

    return {
      dismissOverlay: () => startClosing({}),
      showOverlay: (placement, renderContent) => {
        if (isOpen.current) return Promise.resolve(null);
        isOpen.current = true;
        Keyboard.dismiss();
        return new Promise((resolve) => {
          const content = renderContent((result) => startClosing({ resolveResult: () => resolve(result) }));
          setOverlay({ placement, content, isClosing: false, resolveResult: () => resolve(null) });
        });
      },
    };
  }, []);

  function handleClosed(): void {
    isOpen.current = false;
    setOverlay(null);
    setModalKey(modalKey + 1);
    overlay?.resolveResult();
  }

  return (
    <OverlayContext value={controller}>
      {children}
      {overlay && (
        <OverlayModal
          key={modalKey}
          placement={overlay.placement}
          isClosing={overlay.isClosing}
          onRequestClose={controller.dismissOverlay}
          onClosed={handleClosed}
        >
          {overlay.content}
        </OverlayModal>
      )}
    </OverlayContext>
  );
}
