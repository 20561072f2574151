import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { type Draft, isDetectorStepComplete } from '../../../domain/draft';
import { parseReading } from '../../../domain/reading';
import { CAMERA_PERMISSIONS } from '../../../hooks/usePermissions';
import type { MainScreenProps } from '../../../navigation/routes';
import { photoAccepted } from '../../../store/draftSlice';
import { useAppDispatch } from '../../../store/hooks';
import { StepHeader } from '../components/StepHeader';
import { useDiscardPhoto } from '../useDiscardPhoto';
import { useDraftStep } from '../useDraftStep';
import { useRequiredPermissions } from '../useRequiredPermissions';
import { CameraDenied } from './CameraDenied';
import { PhotoPreview } from './PhotoPreview';
import { ReadingField } from './ReadingField';
import { Viewfinder } from './Viewfinder';

function getMissingEntry({
  photo,
  readingText,
}: Draft): 'both' | 'photo' | 'acceptance' | 'reading' | 'validReading' {
  if (!photo) return parseReading(readingText).error ? 'both' : 'photo';
  if (!photo.isAccepted) return 'acceptance';
  return readingText === '' ? 'reading' : 'validReading';
}

export function DetectorPhotoScreen({
  navigation,
}: MainScreenProps<'DetectorPhoto'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useDraftStep('detector');
  const cameraPermission = useRequiredPermissions(CAMERA_PERMISSIONS);
  const discardPhoto = useDiscardPhoto(draft);
  const readingInputRef = useRef<TextInput>(null);

  const { photo, readingText } = draft;
  const isComplete = isDetectorStepComplete(draft);
  const isCameraDenied = !photo && cameraPermission.state === 'denied';

  function handleUse(fileName: string): void {
    dispatch(photoAccepted({ rollCallId: draft.id, fileName }));
    if (readingText === '') readingInputRef.current?.focus();
  }

  function renderPhotoArea(): ReactElement {
    if (photo) {
      return (
        <PhotoPreview
          photo={photo}
          onRetake={discardPhoto}
          onUse={() => handleUse(photo.fileName)}
        />
      );
    }
    if (isCameraDenied) {
      return <CameraDenied onOpenSettings={cameraPermission.resolveDenial} />;
    }
    return <Viewfinder isPermitted={cameraPermission.state === 'granted'} />;
  }

  return (
    <Screen>
      <StepHeader title={t('detector.title')} currentStep="detector" />
      <ScrollContent>
        {renderPhotoArea()}
        {!isCameraDenied && (
          <ReadingField ref={readingInputRef} text={readingText} />
        )}
      </ScrollContent>
      <Footer
        hint={
          isComplete ? null : t(`detector.missing.${getMissingEntry(draft)}`)
        }
      >
        <Button
          label={t('common.next')}
          isDisabled={!isComplete}
          onPress={() => navigation.navigate('RollCallReview')}
        />
      </Footer>
    </Screen>
  );
}
