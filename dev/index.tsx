import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { Root } from '@/Root';

import './standIns/browser/coveredScreens.css';
import { createPreview } from './standIns/browser/createPreview';
import {
  mountPhoneFrame,
  mountSimulatorPanel,
  needsPhoneFrame,
} from './standIns/simulator/mountSimulator';

function startApp(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error('EXPO_PUBLIC_API_URL is not set. Start the preview with npm run dev.');

  // BottomSheetTextInput calls this on blur, and react-native-web has it only under its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  const { phone, services } = createPreview(apiUrl);
  window.simulatedPhone = phone;
  mountSimulatorPanel(phone);
  registerRootComponent(() => <Root services={services} />);
}

if (needsPhoneFrame()) mountPhoneFrame();
else startApp();
