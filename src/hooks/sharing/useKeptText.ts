import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

/** A field's text that outlives its sheet, which a stray swipe closes. It goes with the session. */
export function useKeptText(
  name: string
): [string, Dispatch<SetStateAction<string>>] {
  const memory = useQueryClient();
  const [text, setText] = useState(
    memory.getQueryData<string>(['kept-text', name]) ?? ''
  );
  useEffect(() => {
    memory.setQueryData(['kept-text', name], text);
  }, [memory, name, text]);
  return [text, setText];
}
