import {Facet} from '@codemirror/state';

// {documentId, getRevision, host}: the document that a state holds, its current
// revision, and the channel through which extensions send messages and requests.
export const documentContext = Facet.define({combine: values => values[0]});
