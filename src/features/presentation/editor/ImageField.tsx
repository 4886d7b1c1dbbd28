import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTask } from '../../../common/useTask';
import type { SlideImage } from '../../../domain/presentation/Presentation';
import type { Services } from '../../../services/Services';
import { useServices } from '../../../services/useServices';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { getImagePath } from '../presentationStorage';
import type { PresentationEditor } from './usePresentationEditor';

/** In pixels: the width of the image area on a Full HD projector. */
const MAX_SIDE_LENGTH = 1632;

export function ImageField({ editor }: { editor: PresentationEditor }) {
  const { t } = useTranslation('presentation');
  const services = useServices();
  const { isRunning, runTask } = useTask();
  const hasImage = editor.slide.image !== null;
  const setImage = (image: SlideImage | null) => editor.updateSlide(slide => ({ ...slide, image }));

  async function chooseImage() {
    const image = await importPickedImage(services, editor.documentId);
    if (image) setImage(image);
  }

  return (
    <Row>
      <View style={styles.button}>
        <Button
          variant="secondary"
          icon="image"
          label={t(hasImage ? 'fields.replaceImage' : 'fields.chooseImage')}
          isBusy={isRunning}
          isDisabled={editor.isReadOnly}
          onPress={() => runTask(chooseImage)}
        />
      </View>
      {hasImage && (
        <IconButton
          icon="x"
          label={t('fields.removeImage')}
          isDisabled={editor.isReadOnly}
          onPress={() => setImage(null)}
        />
      )}
    </Row>
  );
}

async function importPickedImage(
  services: Services,
  documentId: string,
): Promise<SlideImage | null> {
  const { imagePicker, imageProcessor, fileSystem, cryptography } = services;
  const [original] = await imagePicker.pickImages({ maxCount: 1 });
  if (!original) return null;
  const { path, width, height } = await imageProcessor
    .convertImage(original.path, { rotationDegrees: 0, maxSideLength: MAX_SIDE_LENGTH })
    .finally(() => fileSystem.removePath(original.path));
  const fileName = `${cryptography.createUuid()}.jpg`;
  await fileSystem.moveFile(path, getImagePath(documentId, fileName));
  return { fileName, aspectRatio: width / height };
}

const styles = StyleSheet.create({ button: { flex: 1 } });
