import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { DraftGoneCard } from '@/components/capture/DraftGoneCard';
import { CheckVerdictCard } from '@/components/location/CheckVerdictCard';
import { LiveFixCard } from '@/components/location/LiveFixCard';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { PillButton } from '@/components/shared/PillButton';
import { StepFrame } from '@/components/shared/StepFrame';
import { Unread } from '@/components/shared/Unread';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useLocationCheck } from '@/hooks/useLocationCheck';
import { useOpenSettings } from '@/hooks/useOpenSettings';
import { useText } from '@/i18n/useText';
import { acceptsCapture, readProject } from '@/repositories/budgetRepository';
import { findDraftToResume } from '@/repositories/captureRepository';
import { startDraft } from '@/store/sessionActions';
import type { PassedFix } from '@/types/position';
import type { ScreenProps } from '@/types/routes';
import { readDraftAhead } from './useOpenDraft';

export function LocationCheckScreen({ navigation, route }: ScreenProps<'LocationCheck'>) {
  const t = useText();
  const { projectId, sessionId } = route.params;
  const { data: project, failed } = useLocalQuery(['projects'], readProject, projectId);
  const { data: draft } = useLocalQuery(['sessions'], findDraftToResume, route.params);
  const isGone = sessionId !== undefined && draft === null;
  const offered = project && draft !== undefined && !isGone && acceptsCapture(project) ? project : null;
  const { check, tryAgain } = useLocationCheck(offered, useIsFocused());
  const refusal = check.phase === 'refused' ? check.refusal : null;
  const openSettings = useOpenSettings(refusal);

  const moveOn = useEffectEvent(async (fix: PassedFix) => {
    const propertyId = draft ? draft.propertyId : route.params.propertyId;
    if (propertyId === undefined && project?.propertyCount)
      return navigation.replace('PropertyPicker', { projectId });
    const draftId = await startDraft({ projectId, propertyId: propertyId ?? null }, fix);
    if (draftId) await readDraftAhead(draftId);
    if (!navigation.isFocused()) return;
    if (draftId) navigation.replace('Capture', { sessionId: draftId });
    else navigation.goBack();
  });
  const pass = check.phase === 'passed' ? check.pass : null;
  useEffect(() => {
    if (pass) void moveOn(pass);
  }, [pass]);

  const mayRetry = refusal !== null && refusal !== 'rooted';
  const footer = (mayRetry || draft) && (
    <>
      {openSettings && <PillButton {...openSettings} />}
      {mayRetry && (
        <PillButton
          kind={openSettings ? 'secondary' : 'primary'}
          label={t('location.tryAgain')}
          onPress={tryAgain}
        />
      )}
      {draft && (
        <PillButton
          compact
          kind="quiet"
          label={t('location.reviewAnywhere')}
          onPress={() => navigation.replace('SessionReview', { sessionId: draft.id })}
        />
      )}
    </>
  );

  function content() {
    if (project === undefined || draft === undefined) return <Unread failed={failed} />;
    if (isGone) return <DraftGoneCard />;
    if (!offered)
      return <EmptyCard icon="lock" title={t('capture.notOffered')} message={t('capture.notOfferedHint')} />;
    return (
      <>
        <CheckVerdictCard check={check} radiusM={offered.geofenceRadiusM} />
        {!openSettings && refusal !== 'rooted' && <LiveFixCard fence={offered} check={check} />}
      </>
    );
  }

  return (
    <StepFrame step={1} title={t('location.title')} subtitle={project?.name} footer={footer}>
      {content()}
    </StepFrame>
  );
}
