import { useTranslation } from 'react-i18next';
import { ActionBar, Banner, Button } from '../../../components/common';
import { getCourseState } from '../../../components/Course/courseState';
import type { CourseListing, Enrolment } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useNow } from '../../../shared/hooks/useNow';
import { EnrolSheet } from './EnrolSheet';

function EnrolmentBanner({ enrolment }: { enrolment: Enrolment }) {
  const { t } = useTranslation();
  return enrolment.status === 'enrolled' ? (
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
      return <EnrolmentBanner enrolment={enrolment} />;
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
