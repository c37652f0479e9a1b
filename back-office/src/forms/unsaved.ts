import { t } from 'i18next';
import { useEffect } from 'react';

let unsavedForms = 0;

addEventListener('beforeunload', (event) => {
  if (unsavedForms > 0) event.preventDefault();
});

export function useUnsavedWarning(isUnsaved: boolean): void {
  useEffect(() => {
    if (!isUnsaved) return;
    unsavedForms++;
    return () => void unsavedForms--;
  }, [isUnsaved]);
}

export function mayLeave(): boolean {
  return unsavedForms === 0 || confirm(t('unsaved'));
}
