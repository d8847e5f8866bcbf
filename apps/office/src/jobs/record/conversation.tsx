import { type JobRecord, jobConversationId } from '@field-service/domain';
import { ConversationLink } from '../../ui/links.tsx';
import { Row, Section } from '../../ui/section.tsx';
import { showTime } from '../../ui/wording.ts';
import { Evidence } from './evidence.tsx';

export function Conversation({ job }: { job: JobRecord }) {
  return (
    <Section
      title="Conversation"
      aside={
        <ConversationLink id={jobConversationId(job.id)} title={job.outletName}>
          Write in Messages
        </ConversationLink>
      }
    >
      {job.messages.length === 0 && <Row>No messages about this job.</Row>}
      {job.messages.map(({ id, authorName, sentAt, text, voiceId }) => (
        <Row key={id}>
          <b>{authorName}</b>, {showTime(sentAt)}
          <div className="written">{text}</div>
          {voiceId && <Evidence file={job.evidence[voiceId]} label={`Voice message from ${authorName}`} />}
        </Row>
      ))}
    </Section>
  );
}
