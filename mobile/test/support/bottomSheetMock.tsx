import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

interface ModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  children: ReactNode;
}

// The library's own mock renders a modal's content even while it is closed.
function BottomSheetModal({ ref, children }: ModalProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss: () => setIsOpen(false),
  }));
  return isOpen ? children : null;
}

module.exports = { ...jest.requireActual('@gorhom/bottom-sheet/mock'), BottomSheetModal };
