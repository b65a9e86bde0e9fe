import { columnsParam, type ColumnChoice, type DecimalMark } from '@progress/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';

export interface Choices {
  sheet?: string;
  headerRow?: number;
  columns?: ColumnChoice<string>;
  decimalMark?: DecimalMark;
}

type Read<Preview> = (
  request: { body: File; query: Omit<Choices, 'columns'> & { name: string; columns?: string } },
  config: AxiosRequestConfig,
) => Promise<Preview>;

let filesOpened = 0;

/** A file or pasted cells, read by the server again whenever the user makes a choice about them. */
export function useFilePreview<Preview>(read: Read<Preview>, readKey = '') {
  const [source, setSource] = useState<{ id: number; file: File } | null>(null);
  const [choices, choose] = useState<Choices>({});
  const [uploaded, setUploaded] = useState(0);

  const query = useQuery({
    queryKey: ['filePreview', source?.id, choices, readKey],
    enabled: source !== null,
    queryFn: async ({ signal }) => {
      if (!source) return null;
      setUploaded(0);
      const columns = choices.columns && columnsParam(choices.columns);
      const preview = await read(
        { body: source.file, query: { ...choices, columns, name: source.file.name } },
        { signal, onUploadProgress: ({ progress = 0 }) => setUploaded(progress) },
      );
      return { preview, sourceId: source.id };
    },
    placeholderData: keepPreviousData,
    // A file does not change, and a preview can be too large to keep or to compare.
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  return {
    hasSource: source !== null,
    preview: query.data && query.data.sourceId === source?.id ? query.data.preview : undefined,
    isReading: query.isFetching,
    uploaded,
    error: query.error,
    retry: query.refetch,
    choices,
    choose,
    open: (file: File | null) => {
      setSource(file && { id: ++filesOpened, file });
      choose({});
    },
  };
}
export type FilePreview<Preview> = ReturnType<typeof useFilePreview<Preview>>;
