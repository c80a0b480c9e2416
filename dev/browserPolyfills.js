import { Appearance, TextInput } from 'react-native';

// A page cannot override the browser's color scheme.
Appearance.setColorScheme = () => {};

// BottomSheetTextInput calls this on blur. react-native-web has it under its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// A browser scrolls an overflow:hidden container to reveal a focused input, which displaces a sheet
// that is still sliding in. Native views do not scroll.
const styleElement = document.createElement('style');
styleElement.textContent = '[role="dialog"] > div { overflow: clip !important; }';
document.head.append(styleElement);
