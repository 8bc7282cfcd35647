import Route from 'lucide-react-native/icons/route';
import { removeElement } from '../../../domain/collections/arrays';
import { parsePrefixLength } from '../../../domain/ipv4/subnet';
import { formatRouteForm, type RouteFormValues } from '../../../domain/lab/forms/routeForm';
import { Button } from '../../../ui/Button';
import { EntryList, type EntrySummary } from './EntryList';
import { TextRow } from './fieldRows';
import type { DeviceForm } from './useDeviceForm';

function summarizeRoute({ destination, mask, nextHop }: RouteFormValues): EntrySummary {
  const prefixLength = parsePrefixLength(mask);
  return {
    title: destination && prefixLength !== null ? `${destination}/${prefixLength}` : 'New route',
    subtitle: nextHop ? `Via ${nextHop}` : 'No next hop yet',
    icon: Route,
    tone: 'orange',
  };
}

export function RouteSection({ form }: { form: DeviceForm }) {
  const { routes } = form.values;

  function addRoute() {
    form.expandEntry(`routes.${routes.length}`);
    form.setValue('routes', [...routes, formatRouteForm()]);
  }

  function removeRoute(index: number) {
    form.expandEntry(null);
    form.setValue('routes', removeElement(routes, index));
  }

  return (
    <EntryList
      form={form}
      title="Static routes"
      listPath="routes"
      entries={routes}
      appliedEntries={form.appliedValues.routes}
      summarizeEntry={summarizeRoute}
      addAction={{ label: 'Add a route', onPress: addRoute }}
      renderFields={(_, index) => (
        <>
          <TextRow form={form} path={`routes.${index}.destination`} label="Network" />
          <TextRow
            form={form}
            path={`routes.${index}.mask`}
            label="Mask"
            placeholder="Dotted or /24"
          />
          <TextRow form={form} path={`routes.${index}.nextHop`} label="Next hop" />
          <Button
            label="Remove route"
            variant="danger"
            isSmall
            onPress={() => removeRoute(index)}
          />
        </>
      )}
    />
  );
}
