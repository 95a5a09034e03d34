import { useEffect, useState } from 'react';
import { after } from '../../utils/timing';

/** Whether a condition has held for `ms` without a break. */
export const useLasted = (holds, ms) => {
  const [lasted, setLasted] = useState(false);
  if (lasted && !holds) setLasted(false);
  useEffect(() => (holds ? after(ms, () => setLasted(true)) : undefined), [holds, ms]);
  return holds && lasted;
};
