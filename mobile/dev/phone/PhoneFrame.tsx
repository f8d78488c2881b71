import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type MouseEvent,
  type ReactNode,
} from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { PREFERENCES_KEY } from '../../src/context/appData';
import { formatTime } from '../../src/lib/format';
import type { Preferences } from '../../src/lib/types';
import { previewStore } from '../previewStore';
import { observeText } from './observeText';
import { PHONE_MODELS } from './phoneModels';
import './phone.css';

/** The bezel and the page margin, above and below the screen together. */
const VERTICAL_CHROME = 44;
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', ' '];

/** The browser has no status bar for the app to style, so the frame reads the app's theme. */
function useAppColorScheme() {
  const systemScheme = useColorScheme();
  const json = useStore(previewStore, state => state.keyValueItems[PREFERENCES_KEY]);
  const { theme = 'auto' }: Partial<Preferences> = JSON.parse(json ?? '{}');
  return theme === 'auto' ? systemScheme : theme;
}

/** On an iPhone, pressing a button or a key does not take the focus from a text field. */
function keepTextFocus(event: MouseEvent): void {
  if ((event.target as Element).closest('[role=button], .keyboard')) {
    event.preventDefault();
  }
}

function StatusBar() {
  const isOnline = useStore(previewStore, state => state.isOnline);
  const [time, setTime] = useState(() => formatTime(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setTime(formatTime(Date.now())), 1000);
    return () => clearInterval(timer);
  }, []);

  const icons = isOnline ? (['signal', 'wifi'] as const) : (['airplane'] as const);
  return (
    <div className="status-bar" aria-hidden>
      <span>{time}</span>
      <span>
        {[...icons, 'battery' as const].map(name => (
          <MaterialDesignIcons key={name} name={name} size={17} color="currentColor" />
        ))}
      </span>
    </div>
  );
}

function Keyboard() {
  return (
    <div className="keyboard" aria-hidden>
      {KEYBOARD_ROWS.map(row => (
        <div key={row}>
          {[...row].map(key => (
            <span key={key}>{key}</span>
          ))}
        </div>
      ))}
    </div>
  );
}

export function PhoneFrame({ children }: { children: ReactNode }) {
  const model = PHONE_MODELS[useStore(previewStore, state => state.phoneModel)];
  const fontScale = useStore(previewStore, state => state.fontScale);
  const hasKeyboard = useStore(previewStore, state => state.hasKeyboard);
  const isForeground = useStore(previewStore, state => state.isForeground);
  const windowHeight = useWindowDimensions().height;
  const appRef = useRef<HTMLElement>(null);
  useEffect(() => (fontScale === 1 ? undefined : observeText(appRef.current!)), [fontScale]);

  const { width, height, top, bottom, keyboardHeight } = model;
  const insets = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const variables = {
    colorScheme: useAppColorScheme(),
    '--screen-width': `${width}px`,
    '--screen-height': `${height}px`,
    '--keyboard-height': `${keyboardHeight}px`,
    '--font-scale': fontScale,
    '--frame-scale': Math.min(1, (windowHeight - VERTICAL_CHROME) / height),
  } as CSSProperties;

  return (
    <div className="phone" data-testid="phone" data-home-button={bottom === 0} style={variables}>
      <div className="phone-screen" onMouseDown={keepTextFocus}>
        <main ref={appRef} className="app" inert={!isForeground}>
          <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
          </SafeAreaFrameContext>
        </main>
        {hasKeyboard && <Keyboard />}
        {!isForeground && <div className="lock-screen">Screen locked</div>}
        <StatusBar />
        <div className="island">
          <a href="#controls">Controls ↓</a>
        </div>
        <div className="home-indicator" />
      </div>
    </div>
  );
}
