import { useNavigation } from '@react-navigation/native';

import { MESSAGES } from '../i18n';
import HeaderRow from './HeaderRow';
import IconButton from './IconButton';

/** A HeaderRow that starts with Back. */
export default function ScreenHeader(headerProps) {
  const navigation = useNavigation();

  // The focus check keeps a double tap from leaving two screens.
  function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <HeaderRow
      leading={<IconButton icon="chevron-back" label={MESSAGES.common.back} onPress={goBack} />}
      {...headerProps}
    />
  );
}
