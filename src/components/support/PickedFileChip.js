import { formatFileSize, joinDetails } from '../../utils/format';
import { getFileDisplay } from '../files/fileTypes';
import { ReferenceChip } from './ReferenceChip';

/** @param {{ file: import('../../platform/types').PickedFile, onRemove?: () => void }} props */
export function PickedFileChip({ file, onRemove }) {
  const { label, icon, tone } = getFileDisplay(file);
  const subtitle = joinDetails(label, formatFileSize(file.sizeBytes));
  return (
    <ReferenceChip
      icon={icon}
      tone={tone}
      title={file.name}
      subtitle={subtitle}
      onRemove={onRemove}
    />
  );
}
