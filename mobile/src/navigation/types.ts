import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  RoutePreview: { targetSteps: number };
  Navigation: undefined;
  Summary: { walkId: string; isReadOnly: boolean };
  History: undefined;
  CoverageMap: undefined;
  Settings: undefined;
  HomePicker: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
