import { colors } from '@floodlit/client/theme';
import { isUploaded } from '@floodlit/league/api';
import { Kit, type Club } from '@floodlit/league/clubs';
import { ClubEntry, officeRoutes } from '@floodlit/league/office';
import { useFormikContext } from 'formik';
import { IoShieldOutline, IoTextOutline } from 'react-icons/io5';
import { Crest } from '@/shared/football';
import { ChoiceField, EditSheet, FieldPair, LinkField, TextField, useRecordId } from '@/shared/forms';
import { save, useSeason } from '@/state';
import { fetchClub } from './reads';

const FIRST_KIT: Kit = { primary: colors.pitchStripe, secondary: colors.white, pattern: 'sash' };

/** Each pattern as the shield that it would give, in the colours chosen so far. */
function PatternField() {
  const { kit, shortName } = useFormikContext<Club>().values;
  const shields = Kit.shape.pattern.options.map((pattern) => [
    pattern,
    <span key={pattern} role="img" aria-label={pattern} className="-mx-1.5 py-2">
      <Crest
        club={{ kit: { ...kit, pattern }, shortName: shortName.toUpperCase(), crestUrl: null }}
        size={40}
      />
    </span>,
  ]);
  return <ChoiceField name="kit.pattern" label="Pattern" options={Object.fromEntries(shields)} />;
}

export function ClubSheet({ club, onClose }: { club?: Club; onClose: () => void }) {
  const id = useRecordId(club);
  const { query } = useSeason();
  return (
    <EditSheet
      title={club ? 'Edit club' : 'Add a club'}
      detail={club?.name}
      action="Save club"
      done="Club saved"
      schema={ClubEntry}
      record={club}
      watched={['name', 'shortName', 'crestUrl', 'kit']}
      reload={() => fetchClub(id, query)}
      toValues={(stored) => ({
        name: stored?.name ?? '',
        shortName: stored?.shortName ?? '',
        crestUrl: stored?.crestUrl ?? '',
        kit: stored?.kit ?? FIRST_KIT,
      })}
      read={(typed) => ({ ...typed, crestUrl: typed.crestUrl.trim() || null })}
      onSubmit={(body) => save(officeRoutes.saveClub, { params: { id }, query, body }, body.name)}
      onClose={onClose}
    >
      <TextField name="name" label="Name" icon={IoShieldOutline} autoCapitalize="words" />
      <TextField
        name="shortName"
        label="Short name"
        icon={IoTextOutline}
        hint="Two or three letters"
        maxLength={3}
        autoCapitalize="characters"
        className="uppercase"
      />
      <FieldPair>
        <TextField name="kit.primary" label="Main colour" type="color" />
        <TextField name="kit.secondary" label="Second colour" type="color" />
      </FieldPair>
      <PatternField />
      {!isUploaded(club?.crestUrl) && (
        <LinkField
          name="crestUrl"
          label="Crest link"
          hint="Optional. Without one, the club wears the shield above."
        />
      )}
    </EditSheet>
  );
}
