import { useState } from 'react';

interface Disclosure {
  isOpen: boolean;
  onClose: () => void;
}

/** Returns the props of a sheet or picker, and the function that opens it. */
export function useDisclosure(): [disclosure: Disclosure, open: () => void] {
  const [isOpen, setIsOpen] = useState(false);
  return [{ isOpen, onClose: () => setIsOpen(false) }, () => setIsOpen(true)];
}
