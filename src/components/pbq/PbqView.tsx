import type { PbqTask } from '../../domain/pbq/task';
import type { ActivityProps } from './activityProps';
import { ConfigActivity } from './config/ConfigActivity';
import { MatchActivity } from './match/MatchActivity';
import { OrderActivity } from './order/OrderActivity';

/** The whole `Screen` of a task in progress. It never shows whether an answer is correct. */
export function PbqView({ task, ...props }: ActivityProps<PbqTask>) {
  switch (task.kind) {
    case 'match':
      return <MatchActivity key={task.id} task={task} {...props} />;
    case 'order':
      return <OrderActivity key={task.id} task={task} {...props} />;
    case 'config':
      return <ConfigActivity key={task.id} task={task} {...props} />;
  }
}
