import { createSignal, keepReviewDraft, type ReviewDraft, type Signal } from '@field-service/client';
import type { Reviewed } from '@field-service/domain';
import { useState } from 'react';
import { usePhone } from '../../session';

/** `failure` is why the last change could not be saved. */
export type Draft = Signal<ReviewDraft & { failure: unknown }>;

/** What the reviewer writes, saved at each change. It is a signal so that a keystroke does not draw every answer again. */
export function useReviewDraft(work: Reviewed, kept: ReviewDraft): Draft {
  const phone = usePhone();
  const [draft] = useState((): Draft => {
    const held: Draft = createSignal({ ...kept, failure: null as unknown });
    return {
      ...held,
      update(changes) {
        held.update(changes);
        keepReviewDraft(phone, work.id, work.round, held.get()).then(
          () => held.get().failure && held.update({ failure: null }),
          (failure: unknown) => held.update({ failure }),
        );
      },
    };
  });
  return draft;
}
