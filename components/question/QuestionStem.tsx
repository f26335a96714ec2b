import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

/** The blank in a Chinese stem, such as 天空是（ ）色. */
const BLANK = /（\s*）/g;
const WIDE_UNBREAKABLE_BLANK = `（${'\u00A0'.repeat(4)}）`;

export function QuestionStem({ stem }: { stem: string }): ReactElement {
  return (
    <AppText role="heading" selectable variant="stem">
      {stem.replace(BLANK, WIDE_UNBREAKABLE_BLANK)}
    </AppText>
  );
}
