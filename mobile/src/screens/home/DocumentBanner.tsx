import { CONCERNS, type ConcernCounts } from '@corporate-car/domain/standings';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { go } from '../../navigation/go';
import { bannerDismissed } from '../../store/session';
import { store, useSession } from '../../store/store';

/** Once dismissed, it returns when what it counts changes. */
export function DocumentBanner({ counts }: { counts: ConcernCounts }): ReactNode {
  const text = CONCERNS.filter((concern) => counts[concern] > 0)
    .map((concern) => `${counts[concern]}\u00a0${concern === 'gap' ? 'with a gap' : concern}`)
    .join(' · ');
  const dismissed = useSession((session) => session.dismissed.documents) === text;
  if (dismissed || counts.expired + counts.missing === 0) return null;
  return (
    <Banner
      tone="bad"
      title="Documents need attention"
      text={text}
      onPress={() => go('Documents')}
      onDismiss={() => store.dispatch(bannerDismissed({ documents: text }))}
    />
  );
}
