import { TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur. react-native-web has it under its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
