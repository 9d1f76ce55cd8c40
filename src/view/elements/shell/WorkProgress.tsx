import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { ProgressBar } from '../../../design-system/components/ProgressBar';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { tasks, type Task } from '../../../shared/redux/work/tasks';
import { jobsCancelled, selectJob } from '../../../shared/redux/work/workSlice';

/** How far long work of these kinds is, while there is any, and the way to stop it. */
export function WorkProgress({ of }: { of: readonly Task[] }) {
  const dispatch = useAppDispatch();
  const job = useAppSelector(state => selectJob(state, of));
  const waiting = useAppSelector(state => state.jobs[0]?.id !== job?.id);
  if (!job) return null;
  const { doing } = tasks[job.task];
  const state = job.cancelled ? 'Cancelling' : waiting ? 'Waiting for other work to finish' : doing;
  return (
    <View style={flow.row}>
      <View style={[flow.fill, flow.tight]}>
        <Txt type="label" aria-live="polite">
          {state}…
        </Txt>
        <ProgressBar label={doing} fraction={job.fraction} />
      </View>
      <Button
        label="Cancel"
        size="small"
        variant="outline"
        disabled={job.cancelled || job.fraction >= 1}
        onPress={() => dispatch(jobsCancelled(of))}
      />
    </View>
  );
}
