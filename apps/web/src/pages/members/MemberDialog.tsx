import { id, membershipChange, type Membership, type User } from '@progress/api';
import { AUDIENCES, MEMBER_ROLES, propertyKind } from '@progress/domain';
import { Checkbox, Radio, Select, Stack } from '@mantine/core';
import { z } from 'zod';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { FormDialog } from '../../components/FormDialog';
import { Loaded } from '../../components/Loaded';
import { PropertyChecklist } from '../../components/PropertyChecklist';
import { complain } from '../../forms/describeIssue';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useText } from '../../i18n';

const memberSchema = membershipChange
  .extend({ userId: id, limited: z.boolean() })
  .transform(({ limited, propertyIds, ...fields }, context) =>
    limited && !propertyIds?.length
      ? complain(context, { text: 'members.chooseOne' }, 'propertyIds')
      : { ...fields, propertyIds: limited ? propertyIds : null },
  );

interface Props {
  /** The membership to edit, or only the person to add. With neither, the dialog asks who. */
  member?: Pick<Membership, 'userId' | 'displayName'> & Partial<Membership>;
  candidates: User[];
  onClose: () => void;
}

export function MemberDialog({ member, candidates, onClose }: Props) {
  const t = useText();
  const project = useProject();
  const params = { projectId: project.id };
  const { form, submit } = useSchemaForm(memberSchema, {
    userId: member?.userId ?? null,
    role: member?.role ?? 'capturer',
    canReview: member?.canReview ?? false,
    audience: member?.audience,
    limited: Boolean(member?.propertyIds),
    propertyIds: member?.propertyIds ?? [],
  });
  const { limited, propertyIds, audience } = form.values;
  const properties = useRouteQuery('listProperties', { params }, { enabled: limited });
  const save = useRouteMutation('setMember', { onSuccess: onClose });

  return (
    <FormDialog
      title={member ? t('members.roleOf', { name: member.displayName }) : t('members.add')}
      size="lg"
      submitLabel={t('common.save')}
      write={save}
      onSubmit={submit(({ userId, ...body }) => save.mutate({ params: { ...params, userId }, body }))}
      onClose={onClose}
    >
      {!member && (
        <Select
          label={t('people.person')}
          searchable
          limit={100}
          nothingFoundMessage={t('members.noCandidates')}
          data={candidates.map((user) => ({ value: user.id, label: `${user.displayName} (${user.email})` }))}
          {...form.getInputProps('userId')}
        />
      )}
      <Radio.Group label={t('members.role')} {...form.getInputProps('role')}>
        <Stack gap="xs" mt="xs">
          {MEMBER_ROLES.map((role) => (
            <Radio
              key={role}
              value={role}
              label={t(`members.roles.${role}`)}
              description={t(`members.roleHints.${role}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
      <Checkbox
        label={t('members.canReview')}
        description={t('members.canReviewHint')}
        {...form.getInputProps('canReview', { type: 'checkbox' })}
      />
      <Select
        label={t('members.audience')}
        description={t('members.audienceHint')}
        placeholder={t('members.audienceFromRole')}
        allowDeselect={false}
        data={AUDIENCES.map((value) => ({ value, label: t(`members.audiences.${value}`) }))}
        {...form.getInputProps('audience')}
        value={audience ?? null}
      />
      {(project.propertyCount > 0 || member?.propertyIds) && (
        <Checkbox
          label={t(`members.limit.${propertyKind(project.type)}`)}
          description={t('members.limitHint')}
          {...form.getInputProps('limited', { type: 'checkbox' })}
        />
      )}
      {limited && (
        <Loaded query={properties}>
          {(all) => (
            <PropertyChecklist
              properties={all}
              value={propertyIds}
              onChange={(ids) => form.setFieldValue('propertyIds', ids)}
              error={form.errors.propertyIds}
            />
          )}
        </Loaded>
      )}
    </FormDialog>
  );
}
