import { fromByteArray } from 'base64-js';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import type { Photo } from '../../domain/forms/FormDefinition';
import { readPhoto } from '../../domain/forms/formInputs';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { FieldFrame, type FieldTexts } from '../../ui/FieldFrame';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { useTask } from '../useTask';
import { useFormField } from './useFormField';

/** In pixels: over 300 dpi at the printed size of 45 mm, and small enough to store in the draft. */
const MAX_PHOTO_SIDE_LENGTH = 600;
const THUMBNAIL_SIZE = 120;

export function PhotoInput({ path, ...texts }: FieldTexts & { path: string }) {
  const { t } = useTranslation('documents');
  const services = useServices();
  const { isRunning, runTask } = useTask();
  const { input, error, isReadOnly, setInput } = useFormField(path);
  const photo = readPhoto(input);
  return (
    <FieldFrame {...texts} error={error}>
      {photo ? (
        <Row>
          <Image
            alt={texts.label}
            source={{ uri: `data:image/jpeg;base64,${photo.jpegBase64}` }}
            resizeMode="contain"
            style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
          />
          <IconButton
            icon="trash-2"
            label={t('photo.remove')}
            isDisabled={isReadOnly}
            onPress={() => setInput(null)}
          />
        </Row>
      ) : (
        <Button
          variant="secondary"
          icon="image"
          label={t('photo.choose')}
          isBusy={isRunning}
          isDisabled={isReadOnly}
          onPress={() => runTask(async () => setInput(await pickPhoto(services)))}
        />
      )}
    </FieldFrame>
  );
}

async function pickPhoto({
  imagePicker,
  imageProcessor,
  fileSystem,
}: Services): Promise<Photo | null> {
  const [original] = await imagePicker.pickImages({ maxCount: 1 });
  if (!original) return null;
  const { path, width, height } = await imageProcessor.convertImage(original.path, {
    rotationDegrees: 0,
    maxSideLength: MAX_PHOTO_SIDE_LENGTH,
  });
  const jpegBase64 = fromByteArray(await fileSystem.readBytes(path));
  await Promise.all([fileSystem.removePath(original.path), fileSystem.removePath(path)]);
  return { jpegBase64, aspectRatio: width / height };
}
