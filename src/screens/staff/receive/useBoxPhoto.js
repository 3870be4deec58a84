import { useController } from 'react-hook-form';
import { useFileChooser } from '../../../components/files/useFileChooser';

/**
 * The `photo` of the receipt form. `isPending` lasts until the picked photo has been encoded.
 * @param {import('react-hook-form').Control} control
 */
export function useBoxPhoto(control) {
  const { field } = useController({ control, name: 'photo' });
  const chooser = useFileChooser({
    title: 'Photo of the box',
    photoOnly: true,
    onChoose: field.onChange,
  });

  return {
    photo: field.value,
    isPending: chooser.isPicking,
    takePhoto: chooser.takePhoto,
    removePhoto: () => field.onChange(null),
    chooserSheet: chooser.chooserSheet,
  };
}
