import { useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { colors, layout } from '../../styles';
import { getLayoutDirection } from '../../utils/language/i18n';
import { ApiImage } from './ApiImage';
import {
  INITIAL_ZOOM,
  panZoom,
  scaleZoom,
  type Viewport,
  type Zoom,
} from './zoom';

const DOUBLE_TAP_SCALE = 3;
const MIN_SWIPE_DISTANCE = 80;

interface ZoomableImageProps {
  path: string;
  label: string;
  /** Called with 1 for a swipe towards the next image and -1 towards the previous one. */
  onSwipe(offset: number): void;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ path, label, onSwipe }: ZoomableImageProps) {
  const viewport = useRef<Viewport>({ width: 0, height: 0 });
  const zoom = useRef(INITIAL_ZOOM);
  const isSwipe = useRef(false);
  const [scale] = useState(() => new Animated.Value(INITIAL_ZOOM.scale));
  const [translation] = useState(() => new Animated.ValueXY());

  function applyZoom(nextZoom: Zoom) {
    zoom.current = nextZoom;
    scale.setValue(nextZoom.scale);
    translation.setValue(nextZoom);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      isSwipe.current = false;
      const focus = { x: focalX, y: focalY };
      applyZoom(scaleZoom(zoom.current, scaleChange, focus, viewport.current));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      isSwipe.current = zoom.current.scale === 1;
    },
    onUpdate: ({ changeX, changeY }) =>
      applyZoom(
        panZoom(zoom.current, { x: changeX, y: changeY }, viewport.current),
      ),
    onDeactivate: ({ translationX }) => {
      if (isSwipe.current && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        const forwardSign = getLayoutDirection() === 'rtl' ? 1 : -1;
        onSwipe(Math.sign(translationX) * forwardSign);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: focus =>
      applyZoom(
        zoom.current.scale > 1
          ? INITIAL_ZOOM
          : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, focus, viewport.current),
      ),
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);

  const transform = [...translation.getTranslateTransform(), { scale }];
  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => {
          viewport.current = nativeEvent.layout;
        }}
      >
        <Animated.View style={[layout.fill, { transform }]}>
          <ApiImage
            path={path}
            variant="photo"
            label={label}
            resizeMode="contain"
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1, backgroundColor: colors.text },
});
