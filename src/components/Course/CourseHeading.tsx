import { View } from 'react-native';
import { useMembership } from '../../contexts/SessionContext';
import { layout } from '../../styles';
import { joinDetails } from '../../utils/text';
import { AppText, Row } from '../common';
import { CourseBadge, type CourseViewProps } from './CourseBadge';

export function CourseHeading({ course, enrolment }: CourseViewProps) {
  const isOwnCourse = useMembership()?.orgId === course.academyId;
  return (
    <Row>
      <View style={layout.fill}>
        <AppText variant="heading">{course.title}</AppText>
        {!isOwnCourse && (
          <AppText variant="caption" color="textSecondary">
            {joinDetails(course.academyName, course.city)}
          </AppText>
        )}
      </View>
      <CourseBadge course={course} enrolment={enrolment} />
    </Row>
  );
}
