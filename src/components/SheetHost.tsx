import { usePathname } from 'expo-router';
import {
  createContext,
  Fragment,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useAppSelector } from '@/store';

type RenderSheet = (onClose: () => void) => ReactElement;
type OpenSheet = (renderSheet: RenderSheet) => void;
type HostedSheet = { id: number; pathname: string; renderSheet: RenderSheet };

const OpenSheetContext = createContext<OpenSheet | null>(null);

/** Renders the sheets that `useOpenSheet` opens, until they close or the account signs out. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const accountId = useAppSelector((state) => state.session.account?.id);
  const [ownerId, setOwnerId] = useState(accountId);
  const [sheets, setSheets] = useState<HostedSheet[]>([]);
  const nextId = useRef(0);
  // A ref, so that navigating does not render every consumer of the context again.
  const pathname = usePathname();
  const pathnameRef = useRef(pathname);
  useEffect(() => {
    pathnameRef.current = pathname;
  }, [pathname]);

  if (ownerId !== accountId) {
    setOwnerId(accountId);
    setSheets([]);
  }

  const openSheet = useCallback<OpenSheet>((renderSheet) => {
    const sheet = { id: nextId.current++, pathname: pathnameRef.current, renderSheet };
    // A route has at most one sheet, so a double press opens one.
    setSheets((current) =>
      current.some((other) => other.pathname === sheet.pathname) ? current : [...current, sheet],
    );
  }, []);

  function closeSheet(id: number): void {
    setSheets((current) => current.filter((sheet) => sheet.id !== id));
  }

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      {sheets.map(({ id, renderSheet }) => (
        <Fragment key={id}>{renderSheet(() => closeSheet(id))}</Fragment>
      ))}
    </OpenSheetContext>
  );
}

/**
 * Opens a sheet that stays mounted when the caller unmounts. Use it for a sheet with a text field
 * that opens from a list row or from content that a refetch can remove.
 */
export function useOpenSheet(): OpenSheet {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet requires a SheetHost ancestor.');
  return openSheet;
}
