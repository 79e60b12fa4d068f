import type { ReactNode } from 'react';
import { QueryView } from '../../../components/common';
import {
  useListChannelsQuery,
  type Channel,
} from '../../../services/api/generated';

/** Renders a form once the channels have loaded. They rarely change, so it never calls them out of date. */
export function ChannelLoader({
  children,
}: {
  children(channels: Channel[]): ReactNode;
}) {
  const channelsQuery = useListChannelsQuery();
  if (!channelsQuery.currentData) {
    return <QueryView query={channelsQuery}>{() => null}</QueryView>;
  }
  return children(channelsQuery.currentData.channels);
}
