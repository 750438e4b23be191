import { defaultI18nProvider, type I18nProvider } from 'react-admin';

/** Replaces those of react-admin's messages that speak of elements and validity. */
const MESSAGES: Record<string, string> = {
  // react-admin's confirmation dialog is used only for deleting.
  'ra.action.confirm': 'Delete',
  'ra.message.invalid_form': 'Not saved yet. Correct the fields marked in red.',
  'ra.message.unsaved_changes': 'Leave this page? Your changes aren’t saved.',
  'ra.notification.created': 'Added',
  'ra.notification.updated': 'Saved',
  'ra.notification.deleted': 'Deleted',
  'ra.notification.item_doesnt_exist': 'We couldn’t open that. It may have been deleted.',
};

export const i18nProvider: I18nProvider = {
  ...defaultI18nProvider,
  translate: (key, options) => MESSAGES[key] ?? defaultI18nProvider.translate(key, options),
};
