import {createContext, useContext, useEffect} from 'react';

/** Holds a Set of `{label, text}`, one for each mounted field with unsaved text. */
export const RecoverableTextContext = createContext(null);

/** Offers the unsaved `text` for copying, under `label`, if a rendering error unmounts its field. */
export default function useRecoverableText(label, text) {
  const entries = useContext(RecoverableTextContext);
  useEffect(() => {
    const entry = {label, text};
    if (text) {
      entries.add(entry);
    }
    return () => {
      entries.delete(entry);
    };
  }, [entries, label, text]);
}
