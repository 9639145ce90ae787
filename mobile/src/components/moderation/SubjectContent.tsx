import type { ModerationSubject } from '@wayside/core';
import type { ReactNode } from 'react';
import { CategoryTags } from '../stand/CategoryTags';
import { AuthorRow } from './AuthorRow';
import { EnlargeablePhoto } from './EnlargeablePhoto';
import { Quotation } from './Quotation';
import { StandComparison } from './StandComparison';
import { StandLink } from './StandLink';
import { StandNotes } from './StandNotes';

interface SubjectContentProps {
  subject: ModerationSubject;
  /** Why the subject is in the queue. It is shown under the stand's name. */
  children: ReactNode;
}

function renderContent({ stand, photo, update, duplicateOf }: ModerationSubject): ReactNode {
  if (photo) {
    return <EnlargeablePhoto photo={photo} label="Photo" />;
  }
  if (update) {
    return (
      <>
        <Quotation label="Update" text={update.text} />
        {update.photo && <EnlargeablePhoto photo={update.photo} label="Photo" />}
      </>
    );
  }
  return (
    <>
      {duplicateOf ? (
        <StandComparison stand={stand} otherStand={duplicateOf} />
      ) : (
        <CategoryTags stand={stand} />
      )}
      <StandNotes stand={stand} />
    </>
  );
}

/** The held or reported stand, photo or update, with its author. */
export function SubjectContent({ subject, children }: SubjectContentProps): ReactNode {
  return (
    <>
      <StandLink stand={subject.stand} />
      {children}
      {renderContent(subject)}
      {subject.author && <AuthorRow prefix="Added by" user={subject.author} />}
    </>
  );
}
