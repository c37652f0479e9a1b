import { t } from 'i18next';
import { useEffect } from 'react';

let unsavedForms = 0;
let addressOfForms = '';

addEventListener('beforeunload', (event) => {
  if (unsavedForms > 0) event.preventDefault();
});

// Back and Forward cannot be cancelled. This listens before the router does, so a refusal can hide the move from it.
addEventListener('popstate', (event) => {
  if (mayLeave()) return;
  event.stopImmediatePropagation();
  history.pushState(null, '', addressOfForms);
});

export function useUnsavedWarning(isUnsaved: boolean): void {
  useEffect(() => {
    if (!isUnsaved) return;
    unsavedForms++;
    addressOfForms = location.href;
    return () => void unsavedForms--;
  }, [isUnsaved]);
}

export function mayLeave(): boolean {
  return unsavedForms === 0 || confirm(t('unsaved'));
}
