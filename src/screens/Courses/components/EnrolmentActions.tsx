import { useTranslation } from 'react-i18next';
import { ActionBar, Banner, Button } from '../../../components/common';
import { getCourseState } from '../../../components/Course/courseState';
import {
  useCancelMyEnrolmentMutation,
  type CourseListing,
  type Enrolment,
} from '../../../services/api/generated';
import { createIdempotencyHeader } from '../../../services/api/idempotency';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useNow } from '../../../shared/hooks/useNow';
import { EnrolSheet } from './EnrolSheet';

function ActiveEnrolment({
  title,
  enrolment,
}: {
  title: string;
  enrolment: Enrolment;
}) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [cancelEnrolment] = useCancelMyEnrolmentMutation();
  const hasSeat = enrolment.status === 'enrolled';
  const cancelLabel = t(
    hasSeat ? 'academy.cancelEnrolment' : 'academy.leaveWaitlist',
  );

  function handleCancel() {
    return runAction({
      confirmation: {
        title: cancelLabel,
        message: t('academy.cancelOwnMessage', { title }),
        confirmLabel: cancelLabel,
        isDestructive: true,
      },
      run: () =>
        cancelEnrolment({
          ...createIdempotencyHeader(),
          id: enrolment.id,
          body: { version: enrolment.version },
        }).unwrap(),
      successMessage: t('academy.enrolmentCancelled'),
    });
  }

  return (
    <>
      {hasSeat ? (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('academy.hasSeat')}
        />
      ) : (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={t('academy.isWaiting', {
            position: enrolment.waitlistPosition,
          })}
        />
      )}
      <Button variant="outline" label={cancelLabel} onPress={handleCancel} />
    </>
  );
}

export function EnrolmentActions({ course }: { course: CourseListing }) {
  const { t } = useTranslation();
  const enrolSheet = useDisclosure();
  const state = getCourseState(course, useNow());
  const { enrolment } = course;
  if (state === 'ended') {
    return null;
  }

  function renderAction() {
    if (enrolment?.allowedActions.includes('cancel')) {
      return <ActiveEnrolment title={course.title} enrolment={enrolment} />;
    }
    if (!course.allowedActions.includes('enrol')) {
      return (
        <Banner tone="neutral" message={t('academy.errors.course_started')} />
      );
    }
    return (
      <Button
        label={t(state === 'full' ? 'academy.joinWaitlist' : 'academy.enrol')}
        onPress={enrolSheet.open}
      />
    );
  }

  return (
    <>
      <ActionBar>{renderAction()}</ActionBar>
      {enrolSheet.isOpen && (
        <EnrolSheet
          course={course}
          isFull={state === 'full'}
          onClose={enrolSheet.close}
        />
      )}
    </>
  );
}
