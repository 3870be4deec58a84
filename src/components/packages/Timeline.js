import { View } from 'react-native';
import { Card } from '../base/Card';
import { TimelineEvent } from './TimelineEvent';

/**
 * A card of status events, newest first.
 * @param {object} props
 * @param {import('./TimelineEvent').StatusEvent[]} props.events Oldest first.
 * @param {'USA'|'CN'} props.origin Names the warehouse.
 * @param {string|null} [props.closedAt] When set, the newest event is the one that closed the package.
 * @param {(event: object) => React.ReactNode} [props.renderAction] Adds a link below an event.
 */
export function Timeline({ events, origin, closedAt, renderAction }) {
  return (
    <Card>
      <View role="list">
        {[...events].reverse().map((event, index) => (
          <TimelineEvent
            key={event.id}
            event={event}
            origin={origin}
            closedAt={index === 0 ? closedAt : null}
            isNewest={index === 0}
            isOldest={index === events.length - 1}
            action={renderAction?.(event)}
          />
        ))}
      </View>
    </Card>
  );
}
