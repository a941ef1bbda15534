import { EVERYDAY_KINDS } from '@stockbook/domain/records/features';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFarm } from '@/services/farm';
import { useFeatures } from '@/services/features';
import { ListItem } from '@/ui/list-item';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { EDGE } from '@/ui/theme';
import { useUnfinished } from './form/use-unfinished';
import { JobGrid } from './job-buttons';
import { type Job, JOB_GROUPS, type JobGroup, jobsWhere, kindJob } from './jobs';

const EVERYDAY = EVERYDAY_KINDS.map((kind) => kindJob(kind));
const FORMS = [...EVERYDAY, ...JOB_GROUPS.flatMap(({ jobs }) => jobs)].flatMap(
  ({ form }) => form ?? [],
);
/** As many as can be taken in at a glance, with no headings and with room to say what each is for. */
const MOST_UNGROUPED = 8;

/** What this farm has not used, each with a line to say what it is for. */
function SomethingElse({ groups }: { groups: JobGroup[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const start = ({ href }: Job): void => {
    setOpen(false);
    router.navigate(href);
  };
  return (
    <Section>
      <ListItem icon="dots-horizontal" title="Something else" onPress={() => setOpen(true)} />
      <Sheet title="Something else" visible={open} onClose={() => setOpen(false)}>
        {groups.map(({ title, jobs }) => (
          <View key={title} style={styles.unused}>
            <GroupTitle title={title} />
            <Section>
              {jobs.map((job) => (
                <ListItem
                  key={job.label}
                  icon={job.icon}
                  title={job.label}
                  detail={job.hint}
                  onPress={() => start(job)}
                />
              ))}
            </Section>
          </View>
        ))}
      </Sheet>
    </Section>
  );
}

function GroupTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="label" colour="muted" role="heading" aria-level={2} style={styles.title}>
      {title}
    </Text>
  );
}

export function RecordTab(): ReactElement {
  const unfinished = useUnfinished(FORMS);
  const uses = useFeatures();
  const isUnfinished = ({ form = '' }: Job): boolean => unfinished.includes(form);
  const isUsed = (job: Job): boolean => !job.feature || uses(job.feature) || isUnfinished(job);
  const [used, unused] = [jobsWhere(isUsed), jobsWhere((job) => !isUsed(job))];
  const all = used.flatMap(({ jobs }) => jobs);
  const few = all.length <= MOST_UNGROUPED;
  const groups = few ? [{ title: '', jobs: all }] : used;
  return (
    <Screen title="What happened?" subtitle={useFarm().setup.farm.name}>
      <JobGrid tile jobs={EVERYDAY} isUnfinished={isUnfinished} />
      {groups.map(({ title, jobs }, index) => (
        <View key={title}>
          {index > 0 && <GroupTitle title={title} />}
          <JobGrid explained={few} jobs={jobs} isUnfinished={isUnfinished} />
        </View>
      ))}
      {unused.length > 0 && <SomethingElse groups={unused} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: EDGE, paddingBottom: 4 },
  unused: { paddingBottom: 16 },
});
