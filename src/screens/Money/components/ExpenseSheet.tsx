import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  ChipField,
  Columns,
  DateTimeField,
  DeleteRow,
  FormSheet,
  TextField,
} from '../../../components/common';
import { useConfirmation } from '../../../contexts/DialogContext';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateExpenseMutation,
  useDeleteExpenseMutation,
  useUpdateExpenseMutation,
  type Expense,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { formatDate, getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import {
  getCategoryLabel,
  getCategoryOptions,
  STANDARD_CATEGORIES,
  useRecentCategories,
} from './expenseCategories';

// The server trims categories, so none can equal this value.
const NEW_CATEGORY = ' new';

interface ExpenseValues extends Pick<
  Expense,
  'amount' | 'date' | 'category' | 'note'
> {
  categoryName: string;
}

function getExpenseBody({ category, categoryName, ...values }: ExpenseValues) {
  return {
    ...values,
    category: category === NEW_CATEGORY ? categoryName : category,
  };
}

interface ExpenseSheetProps {
  /** Omitted for a new expense. */
  expense?: Expense;
  onSaved(expense: Expense): void;
  onClose(): void;
}

export function ExpenseSheet({ expense, onSaved, onClose }: ExpenseSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const requestConfirmation = useConfirmation();
  const recentCategories = useRecentCategories();
  const [createExpense] = useCreateExpenseMutation();
  const [updateExpense] = useUpdateExpenseMutation();
  const [deleteExpense] = useDeleteExpenseMutation();
  const organisationId = organisation.id;

  async function confirmFutureDate(date: string): Promise<boolean> {
    return (
      date <= getToday(organisation.timeZone) ||
      date === expense?.date ||
      requestConfirmation({
        title: t('expenses.futureDate.title'),
        message: t('expenses.futureDate.message', {
          date: formatDate(date),
          month: formatDate(date, 'month'),
        }),
        confirmLabel: t('expenses.futureDate.confirm'),
        cancelLabel: t('expenses.futureDate.cancel'),
      })
    );
  }

  const form = useApiForm({
    record: expense,
    defaultValues: {
      amount: expense?.amount ?? '',
      date: expense?.date ?? getToday(organisation.timeZone),
      category: expense?.category ?? '',
      categoryName: '',
      note: expense?.note ?? '',
    },
    async onSubmit(values, idempotency) {
      if (!(await confirmFutureDate(values.date))) {
        return;
      }
      const request = expense
        ? updateExpense({
            organisationId,
            id: expense.id,
            ...idempotency,
            body: form.getChanges(getExpenseBody),
          })
        : createExpense({
            organisationId,
            ...idempotency,
            body: getExpenseBody(values),
          });
      onSaved(await request.unwrap());
      showToast(t('expenses.saved'));
      onClose();
    },
  });
  const { control } = form;
  const isNewCategory =
    useWatch({ control, name: 'category' }) === NEW_CATEGORY;

  return (
    <FormSheet
      title={expense ? t('expenses.edit') : t('expenses.add')}
      form={form}
      isLongForm
      onClose={onClose}
    >
      <Columns>
        <AmountField
          control={control}
          name="amount"
          label={t('common.amount')}
          currencyFormat={organisation}
          isNarrow
          isRequired
        />
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('common.date')}
          isRequired
        />
      </Columns>
      <ChipField
        control={control}
        name="category"
        label={t('expenses.category')}
        options={[
          ...getCategoryOptions([
            ...STANDARD_CATEGORIES,
            ...recentCategories,
            ...(expense ? [expense.category] : []),
          ]),
          { value: NEW_CATEGORY, label: t('expenses.newCategory') },
        ]}
        isRequired
      />
      {isNewCategory && (
        <TextField
          control={control}
          name="categoryName"
          label={t('expenses.categoryName')}
          maxLength={inputLimits.createExpense.category.maxLength}
          autoFocus
          isRequired
        />
      )}
      <TextField control={control} name="note" label={t('expenses.note')} />
      {expense && (
        <DeleteRow
          title={t('expenses.delete')}
          message={t('expenses.deleteMessage', {
            category: getCategoryLabel(expense.category),
            amount: formatMoney(expense.amount, organisation),
            date: formatDate(expense.date),
          })}
          successMessage={t('expenses.deleted')}
          onDelete={() =>
            deleteExpense({ organisationId, id: expense.id })
              .unwrap()
              .then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}
