import Shield from 'lucide-react-native/icons/shield';
import { getElement, moveElement, removeElement } from '../../../domain/collections/arrays';
import {
  formatAclRuleForm,
  hasPorts,
  parseAclRuleForm,
  type AclRuleFormValues,
} from '../../../domain/lab/forms/aclRuleForm';
import { formatAclRule, getSequenceNumber } from '../../../domain/network/acl';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import type { Segment } from '../../../ui/SegmentedControl';
import { EntryList, type EntrySummary } from './EntryList';
import { ChoiceRow, TextRow } from './fieldRows';
import type { DeviceForm } from './useDeviceForm';

type Protocol = AclRuleFormValues['protocol'];

const ACTIONS: Segment<AclRuleFormValues['action']>[] = [
  { value: 'permit', label: 'Permit' },
  { value: 'deny', label: 'Deny' },
];

const PROTOCOLS: Segment<Protocol>[] = [
  { value: 'ip', label: 'IP' },
  { value: 'icmp', label: 'ICMP' },
  { value: 'tcp', label: 'TCP' },
  { value: 'udp', label: 'UDP' },
];

const MOVES = [
  { label: 'Move up', offset: -1 },
  { label: 'Move down', offset: 1 },
];

function summarizeRule(rule: AclRuleFormValues, index: number): EntrySummary {
  const result = parseAclRuleForm(rule);
  return {
    title: `Rule ${getSequenceNumber(index)}`,
    subtitle: result.isValid ? formatAclRule(result.value) : 'Not complete yet',
    icon: Shield,
    tone: 'pink',
  };
}

type FieldsProps = {
  form: DeviceForm;
  path: `acls.${number}.rules.${number}`;
  rule: AclRuleFormValues;
};

function RuleFields({ form, path, rule }: FieldsProps) {
  function setProtocol(protocol: Protocol) {
    form.keypad.activateField(null);
    form.setValue(path, { ...rule, protocol, port: hasPorts(protocol) ? rule.port : '' });
  }

  return (
    <>
      <ChoiceRow
        label="Action"
        segments={ACTIONS}
        value={rule.action}
        onChange={(action) => form.setValue(`${path}.action`, action)}
      />
      <ChoiceRow
        label="Protocol"
        segments={PROTOCOLS}
        value={rule.protocol}
        onChange={setProtocol}
      />
      <TextRow form={form} path={`${path}.source`} label="Source" placeholder="any" />
      <TextRow form={form} path={`${path}.destination`} label="Destination" placeholder="any" />
      {hasPorts(rule.protocol) && (
        <TextRow form={form} path={`${path}.port`} label="Port" placeholder="any" />
      )}
    </>
  );
}

export function AclSection({ aclIndex, form }: { aclIndex: number; form: DeviceForm }) {
  const listPath = `acls.${aclIndex}.rules` as const;
  const { name, rules } = getElement(form.values.acls, aclIndex);

  function setRules(editedRules: AclRuleFormValues[], expandedIndex?: number) {
    form.expandEntry(expandedIndex === undefined ? null : `${listPath}.${expandedIndex}`);
    form.setValue(listPath, editedRules);
  }

  return (
    <EntryList
      form={form}
      title={`Access list ${name}`}
      listPath={listPath}
      entries={rules}
      appliedEntries={getElement(form.appliedValues.acls, aclIndex).rules}
      summarizeEntry={summarizeRule}
      addAction={{
        label: 'Add a rule',
        onPress: () => setRules([...rules, formatAclRuleForm()], rules.length),
      }}
      renderFields={(rule, index) => (
        <>
          <ButtonRow
            buttons={MOVES.map(({ label, offset }) => ({
              label,
              variant: 'secondary',
              isSmall: true,
              isDisabled: rules[index + offset] === undefined,
              onPress: () => setRules(moveElement(rules, index, index + offset), index + offset),
            }))}
          />
          <RuleFields form={form} path={`${listPath}.${index}`} rule={rule} />
          <Button
            label="Remove rule"
            variant="danger"
            isSmall
            onPress={() => setRules(removeElement(rules, index))}
          />
        </>
      )}
    />
  );
}
