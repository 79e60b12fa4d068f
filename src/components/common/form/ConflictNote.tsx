import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormMergeContext } from '../../../contexts/FormMergeContext';
import { ScrollIntoViewContext } from '../../../contexts/ScrollIntoViewContext';
import { getToneStyle, spacing } from '../../../styles';
import { AppText } from '../AppText';

export interface ConflictNoteProps<Value> {
  /** A top-level field of the enclosing form. */
  name: string;
  formatValue(value: Value): string | ReactElement;
}

/** Shows what someone else saved in a field that the user changed too. Otherwise it renders nothing. */
export function ConflictNote<Value>({
  name,
  formatValue,
}: ConflictNoteProps<Value>) {
  const { t } = useTranslation();
  const merge = useContext(FormMergeContext);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  const hasConflict = merge !== undefined && name in merge.conflicts;

  useEffect(() => {
    if (hasConflict) {
      scrollIntoView?.(viewRef.current);
    }
  }, [hasConflict, scrollIntoView]);

  if (!hasConflict) {
    return null;
  }

  const value = merge.conflicts[name];
  const content = value === '' || value === null ? '' : formatValue(value);
  return (
    <View
      ref={viewRef}
      accessible
      style={[styles.note, getToneStyle('warning')]}
    >
      <AppText variant="badge" color="warning">
        {merge.updatedByName
          ? t('common.merge.savedBy', { name: merge.updatedByName })
          : t('common.merge.savedMeanwhile')}
      </AppText>
      {typeof content === 'string' ? (
        <AppText selectable>{content || t('common.merge.emptyValue')}</AppText>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
