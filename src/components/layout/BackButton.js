import { useNavigation } from '@react-navigation/native';
import { HeaderButton } from './HeaderButton';

export function BackButton() {
  const navigation = useNavigation();
  return <HeaderButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
}
