import { officeRoutes, RulesEntry, SeasonRules } from '@floodlit/league/office';
import { mapValues } from 'es-toolkit';
import { IoOptionsOutline, IoTrophyOutline } from 'react-icons/io5';
import { EditSheet, FieldPair, NumberField, TextField, typedNumber, useLookup } from '@/shared/forms';
import { counted, IconDisc, Loaded, MenuRow, Section, Sheet, useSheets } from '@/shared/ui';
import { describeFields, SCORING_NAMES } from '@/shared/wording';
import { api, save, useRead, useSeason } from '@/state';
import { LongerHalves } from '@/features/schedule';

const useRules = () => useRead(officeRoutes.rules, { query: useSeason().query });

function RulesForm({ rules, onClose }: { rules: SeasonRules; onClose: () => void }) {
  const { query } = useSeason();
  return (
    <EditSheet
      title="Rules"
      action="Save rules"
      done="Rules saved"
      schema={RulesEntry}
      record={rules}
      watched={SeasonRules.keyof().options}
      reload={() => api.call(officeRoutes.rules, { query })}
      toValues={({ scoring, ...others }) => ({
        ...mapValues(others, String),
        scoring: mapValues(scoring, String),
      })}
      read={({ season, scoring, ...numbers }) => ({
        season,
        scoring: mapValues(scoring, typedNumber),
        ...mapValues(numbers, typedNumber),
      })}
      onSubmit={(body) => save(officeRoutes.saveRules, { query, body }, 'The rules')}
      onClose={onClose}
    >
      <TextField name="season" label="Season’s name" icon={IoTrophyOutline} />
      <FieldPair>
        <NumberField name="startersCount" label="Starters" hint="For each club" />
        <NumberField name="minWomenOnPitch" label="Women" hint="Fewest on the pitch" />
      </FieldPair>
      <NumberField
        name="periodMinutes"
        label="Minutes in a half"
        hint="A match keeps the rules that it kicked off under."
      />
      <LongerHalves savedMinutes={rules.periodMinutes} />
      <Section title="Bans" detail="For cards in matches still to start">
        <FieldPair>
          <NumberField name="sendingOffBan" label="Sending-off" hint="Matches missed" />
          <NumberField name="yellowsPerBan" label="Yellow cards" hint="For a one-match ban; 0 for none" />
        </FieldPair>
      </Section>
      <Section title="Fantasy" detail="Fixed once a team is picked">
        <FieldPair>
          <NumberField name="fantasyBudget" label="Budget" inputMode="decimal" />
          <NumberField name="squadSize" label="Squad size" />
        </FieldPair>
      </Section>
      <Section title="Fantasy points">
        <FieldPair>
          {Object.entries(SCORING_NAMES).map(([key, label]) => (
            // An iPhone's number pad has no minus sign.
            <TextField key={key} name={`scoring.${key}`} label={label} />
          ))}
        </FieldPair>
      </Section>
    </EditSheet>
  );
}

function RulesSheet({ onClose }: { onClose: () => void }) {
  const answer = useRules();
  const lookup = useLookup();
  if (useSeason().state !== 'closed' && answer.data)
    return <RulesForm rules={answer.data} onClose={onClose} />;
  return (
    <Sheet title="Rules" onClose={onClose}>
      <Loaded answer={answer}>
        {({ season, ...rules }) => (
          <dl className="divide-y divide-raised text-sm">
            {describeFields(rules, lookup).map(
              ({ label, text }) =>
                text && (
                  <div key={label} className="flex justify-between gap-3 py-2.5">
                    <dt className="text-secondary">{label}</dt>
                    <dd className="shrink-0 font-semibold tabular-nums">{text}</dd>
                  </div>
                ),
            )}
          </dl>
        )}
      </Loaded>
    </Sheet>
  );
}

export function RulesRow() {
  const { data: rules } = useRules();
  const { sheet, open } = useSheets();
  return (
    <>
      <MenuRow
        lead={<IconDisc icon={IoOptionsOutline} tone="white" />}
        title="Rules"
        detail={
          rules &&
          `${rules.startersCount} a side · at least ${counted(rules.minWomenOnPitch, 'woman', 'women')}`
        }
        onClick={() => open(RulesSheet, {})}
      />
      {sheet}
    </>
  );
}
