import { useNavigation } from '@react-navigation/native';
import { Touchable } from '../../../components/base/Touchable';
import { AuthenticatedImage } from '../../../components/files/AuthenticatedImage';

const TITLE = 'Warehouse photo';

/**
 * The warehouse photo of a package, which opens full screen. `style` sets its size.
 * @param {{ photoUrl: string, style: object }} props
 */
export function PackagePhoto({ photoUrl, style }) {
  const navigation = useNavigation();
  const file = { title: TITLE, fileUrl: photoUrl, mimeType: 'image/jpeg' };

  return (
    <Touchable aria-label="View photo" onPress={() => navigation.navigate('FileViewer', file)}>
      <AuthenticatedImage {...file} style={style} />
    </Touchable>
  );
}
