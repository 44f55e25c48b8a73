import { usePathname } from 'expo-router';
import { useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAppDispatch, useAppSelector } from '@/store';
import { overlayClosed, overlayOpened } from '@/store/overlays';

import { ErrorBoundary } from './ErrorBoundary';
import { useBackHandler } from './useBackHandler';
import { usePressGuard } from './usePressGuard';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Absorbs the second tap of a double tap, which would hit whatever took the first one's position. */
function PressBlocker({ testID }: { testID: string }): ReactElement {
  return <View testID={testID} collapsable={false} className="absolute inset-0" />;
}

type LayerProps = { overlayId?: string; onEscape?: () => void; children: ReactNode };

/**
 * Hides `children` from screen readers while an overlay covers them, because a native `View`
 * ignores `aria-modal`. The layer without an `overlayId` holds the routes, below every overlay.
 * Ignores presses just after the overlay that covered it has closed.
 */
export function Layer({ overlayId, onEscape, children }: LayerProps): ReactElement {
  const topOverlayId = useAppSelector((state) => state.overlays.at(-1));
  const isCovered = topOverlayId !== overlayId;
  const [coveringOverlayId, setCoveringOverlayId] = useState<string | null>(null);
  if (isCovered && topOverlayId && topOverlayId !== coveringOverlayId) {
    setCoveringOverlayId(topOverlayId);
  }
  const isGuarded = usePressGuard(isCovered ? null : coveringOverlayId, DOUBLE_TAP_TIMEOUT_MS);
  return (
    <View
      // A flattened view would reparent its native children whenever `isCovered` changes.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      onAccessibilityEscape={onEscape}
      className="flex-1"
    >
      {children}
      {isGuarded && <PressBlocker testID="closing-guard" />}
    </View>
  );
}

type OverlayProps = {
  /** Runs on Android's back button and on VoiceOver's escape gesture. */
  onEscape?: () => void;
  children: ReactNode;
};

function OverlayPortal({ onEscape, children }: OverlayProps): ReactElement {
  const dispatch = useAppDispatch();
  const id = useId();
  const isGuarded = usePressGuard(id);
  const [failure, setFailure] = useState<{ error: unknown }>();

  useBackHandler(() => onEscape?.(), onEscape !== undefined);

  useEffect(() => {
    // A field below keeps its focus, and its keyboard would cover the overlay.
    Keyboard.dismiss();
    dispatch(overlayOpened(id));
    return () => void dispatch(overlayClosed(id));
  }, [dispatch, id]);

  // The portal's host is outside the router's error boundary, and this component is inside it.
  if (failure) throw failure.error;

  return (
    <Portal>
      <Layer overlayId={id} onEscape={onEscape}>
        <ErrorBoundary onError={(error) => setFailure({ error })}>{children}</ErrorBoundary>
        {isGuarded && <PressBlocker testID="opening-guard" />}
      </Layer>
    </Portal>
  );
}

/**
 * Renders `children` above the whole app, outside the navigator, while the route that opened it is on
 * top. A notification can open another route; the caller's form state survives until the return.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  return pathname === initialPathname ? <OverlayPortal {...props} /> : null;
}
