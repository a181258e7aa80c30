import { officeRoutes } from '@floodlit/league/office';
import { clubCountProblem, scheduleRoutes, type ScheduleEntry } from '@floodlit/league/schedule';
import { useState } from 'react';
import { IoFootballOutline, IoShieldOutline } from 'react-icons/io5';
import { Link } from 'wouter';
import { FormState } from '@/shared/forms';
import { buttonLook, Empty, Loaded, Page } from '@/shared/ui';
import { api, useRead, useSeason, useSeasonMatches, useTimeZone } from '@/state';
import { usePlayingClubs } from './clubs';
import { isUnderWay } from './GenerateLink';
import { PlanFields } from './PlanFields';
import { firstValues, planSchema, typedPlans } from './planForm';
import { Preview, type Previewed } from './Preview';

const linkTo = (href: string, text: string) => (
  <Link href={href} className={buttonLook('primary')}>
    {text}
  </Link>
);

function Generator({ periodMinutes }: { periodMinutes: number }) {
  const { id, query } = useSeason();
  const timeZone = useTimeZone();
  const clubCount = usePlayingClubs().length;
  const [initial] = useState(() => typedPlans.get(id) ?? firstValues(clubCount, periodMinutes, timeZone));
  const [previewed, setPreviewed] = useState<Previewed>();

  async function preview(entry: ScheduleEntry) {
    const schedule = await api.call(scheduleRoutes.generate, {
      query: { ...query, preview: true },
      body: entry,
    });
    setPreviewed({ ...schedule, entry });
    scrollTo(0, 0);
  }

  const problem = clubCountProblem(clubCount);
  if (problem) {
    return (
      <Empty
        icon={IoShieldOutline}
        title="The clubs come first"
        action={linkTo('/league/clubs', 'Go to Clubs')}
      >
        {problem}
      </Empty>
    );
  }
  return (
    <FormState
      schema={planSchema(clubCount, periodMinutes)}
      initial={initial}
      read={(values) => ({ ...values, legs: Number(values.legs) })}
      onSubmit={preview}
    >
      {previewed ? (
        <Preview
          {...previewed}
          onShuffle={() => preview({ ...previewed.entry, seed: previewed.entry.seed + 1 })}
          onEdit={() => setPreviewed(undefined)}
        />
      ) : (
        <div className="max-w-3xl">
          <PlanFields periodMinutes={periodMinutes} />
        </div>
      )}
    </FormState>
  );
}

export function GeneratePage() {
  const { name, query } = useSeason();
  const rules = useRead(officeRoutes.rules, { query });
  return (
    <Page
      title="Generate fixtures"
      detail={`Season ${name}`}
      back={{ href: '/matches', label: 'Matches' }}
      wide
    >
      <Loaded answer={useSeasonMatches()}>
        {(matches) =>
          isUnderWay(matches) ? (
            <Empty
              icon={IoFootballOutline}
              title="This season is under way"
              action={linkTo('/matches', 'Go to Matches')}
            >
              A played match is never replaced. Change fixtures one by one, or generate them in next season’s
              draft.
            </Empty>
          ) : (
            <Loaded answer={rules}>
              {({ periodMinutes }) => <Generator periodMinutes={periodMinutes} />}
            </Loaded>
          )
        }
      </Loaded>
    </Page>
  );
}
