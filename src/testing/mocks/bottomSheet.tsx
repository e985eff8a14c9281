import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';

type ModalProps = PropsWithChildren<{ ref: Ref<{ present: () => void; dismiss: () => void }> }>;

/** The library's own mock renders a modal's children even while it is closed. */
export function BottomSheetModal({ ref, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
