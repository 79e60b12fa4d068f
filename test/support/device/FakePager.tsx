import { View } from 'react-native';

/** A test swipes by firing `select` with a page's index. */
export function FakePager(props) {
  return <View testID="pager" {...props} />;
}
