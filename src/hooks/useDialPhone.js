import { useOpenExternalUrl } from './useOpenWebPage';

/** Returns `dialPhone(phone)`, which opens the dialler with the number. */
export function useDialPhone() {
  const openExternalUrl = useOpenExternalUrl();
  return (phone) => openExternalUrl(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
