import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getLocationOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EditorScreen, QueryContent } from '@/features/navigation';

import { LocationForm } from '../components/LocationForm';

export function NewLocationScreen(): ReactElement {
  return (
    <EditorScreen title="Add location">
      <LocationForm />
    </EditorScreen>
  );
}

export function EditLocationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const location = useQuery(getLocationOptions({ path: { id } }));
  return (
    <EditorScreen title="Edit location">
      <QueryContent query={location} recordName="location">
        {(data) => <LocationForm location={data} />}
      </QueryContent>
    </EditorScreen>
  );
}
