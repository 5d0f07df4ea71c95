import { Portal, PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';

/** The library's own mock renders a sheet in place; the real one renders it at its provider. */
export const bottomSheetMock = {
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal: ({ children }: { children: ReactNode }) => <Portal>{children}</Portal>,
};
