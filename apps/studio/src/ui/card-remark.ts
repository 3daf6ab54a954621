import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';

export const CardRemarks = createContext<Dispatch<SetStateAction<readonly string[]>> | undefined>(undefined);

/** A screen reader takes a card as one button, and reads nothing inside it. This adds to what it says of the card. */
export function useCardRemark(remark: string): void {
  const setRemarks = use(CardRemarks);
  useEffect(() => {
    setRemarks?.((others) => [...others, remark]);
    return () => setRemarks?.((all) => all.filter((each) => each !== remark));
  }, [setRemarks, remark]);
}
