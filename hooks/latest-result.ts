import { useEffect, useEffectEvent, useState } from 'react';

import { messageOf } from '@/core/base/errors';

/** Neither is set while the work goes on. */
interface Outcome<Result> {
  result?: Result;
  failure?: string;
}

/** Does the work anew whenever `key` changes, and never gives the outcome of an earlier key. */
export function useLatestResult<Result>(
  key: string | undefined,
  work: () => Promise<Result>,
): Outcome<Result> {
  const [done, setDone] = useState<Outcome<Result> & { key?: string }>({});
  const start = useEffectEvent(work);
  useEffect(() => {
    let wanted = true;
    start().then(
      (result) => wanted && setDone({ key, result }),
      (error: unknown) => wanted && setDone({ key, failure: messageOf(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [key]);
  return done.key === key ? done : {};
}
