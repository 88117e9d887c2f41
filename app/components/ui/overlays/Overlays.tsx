import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  OverlayControlsContext,
  OverlayStateContext,
  type OverlayControls,
  type OverlayState,
  type ToastContent,
} from './context';
import {OverlayHost} from './OverlayHost';

const toastMs = 4000;
const toastWithActionMs = 10_000;

type Asking = NonNullable<OverlayState['asking']>;

interface OverlaysProps {
  children: ReactNode;
}

/** Provides `useConfirm` and `useToast`. Needs a SafeAreaProvider above it. */
export function Overlays({children}: OverlaysProps): ReactElement {
  const [questions, setQuestions] = useState<Asking[]>([]);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [hosts, setHosts] = useState<number[]>([]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? toastWithActionMs : toastMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo<OverlayControls>(
    () => ({
      setToast,
      confirm: question =>
        new Promise(resolve => {
          const asking: Asking = {
            question,
            answer: confirmed => {
              setQuestions(all => all.filter(other => other !== asking));
              resolve(confirmed);
            },
          };
          setQuestions(all => [...all, asking]);
        }),
      addHost: host => {
        setHosts(all => [...all, host]);
        return () => setHosts(all => all.filter(other => other !== host));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({asking: questions[0] ?? null, toast, topHost: Math.max(...hosts)}),
    [questions, toast, hosts],
  );

  return (
    <OverlayControlsContext value={controls}>
      <OverlayStateContext value={state}>
        <View style={styles.fill}>
          <OverlayHost>{children}</OverlayHost>
        </View>
      </OverlayStateContext>
    </OverlayControlsContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
