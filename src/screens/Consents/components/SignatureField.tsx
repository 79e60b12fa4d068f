import { useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AppText, Button, FieldFrame, Row } from '../../../components/common';
import {
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
  SignatureImage,
} from '../../../components/Consent/SignatureImage';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { layout } from '../../../styles';

// Fewer segments are an accidental touch.
const MIN_SEGMENT_COUNT = 5;

interface Point {
  x: number;
  y: number;
}

/** Converts a point of a pad that is `padWidth` wide to the coordinates of a path command. */
function formatPoint({ x, y }: Point, padWidth: number): string {
  const scaleCoordinate = (value: number, size: number) =>
    Math.min(
      Math.max(Math.round((value * SIGNATURE_WIDTH) / padWidth), 0),
      size - 1,
    );
  return `${scaleCoordinate(x, SIGNATURE_WIDTH)} ${scaleCoordinate(y, SIGNATURE_HEIGHT)}`;
}

/** It needs a FormProvider whose `signature` is SVG path data. */
export function SignatureField() {
  const { t } = useTranslation();
  const padWidth = useRef(SIGNATURE_WIDTH);
  const { control, getValues } = useFormContext<{ signature: string }>();
  const { field, fieldState } = useController({
    control,
    name: 'signature',
    rules: {
      validate: path =>
        path.split('L').length > MIN_SEGMENT_COUNT ||
        t('consents.signatureRequired'),
    },
  });

  function appendCommands(commands: string) {
    // Several touch events can arrive between two renders, so `field.value` may be stale.
    const path = getValues('signature') + commands;
    if (
      path.startsWith('M') &&
      path.length <= inputLimits.createConsent.signature.maxLength
    ) {
      field.onChange(path);
    }
  }

  const pan = usePanGesture({
    // Activates before the enclosing scroll view does.
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      const point = formatPoint(event, padWidth.current);
      appendCommands(`M${point}L${point}`);
    },
    onUpdate: event =>
      appendCommands(`L${formatPoint(event, padWidth.current)}`),
  });

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={t('consents.signature')}
      errorMessage={fieldState.error?.message}
    >
      <GestureDetector gesture={pan}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => {
            padWidth.current = nativeEvent.layout.width;
          }}
        >
          <SignatureImage path={field.value} />
        </View>
      </GestureDetector>
      <Row>
        <AppText variant="caption" color="textSecondary" style={layout.fill}>
          {t('consents.signatureHint')}
        </AppText>
        <Button
          variant="text"
          label={t('common.clear')}
          isDisabled={field.value === ''}
          onPress={() => {
            field.onChange('');
          }}
        />
      </Row>
    </FieldFrame>
  );
}
