import academy from './academy/ar.json';
import auditLog from './auditLog/ar.json';
import casePrices from './casePrices/ar.json';
import cases from './cases/ar.json';
import checkout from './checkout/ar.json';
import commission from './commission/ar.json';
import common from './common/ar.json';
import consents from './consents/ar.json';
import customers from './customers/ar.json';
import dataExport from './dataExport/ar.json';
import deletion from './deletion/ar.json';
import type { englishMessages } from './english';
import estimates from './estimates/ar.json';
import expenses from './expenses/ar.json';
import explore from './explore/ar.json';
import files from './files/ar.json';
import followUps from './followUps/ar.json';
import groupBuys from './groupBuys/ar.json';
import healthFile from './healthFile/ar.json';
import imports from './imports/ar.json';
import instalments from './instalments/ar.json';
import lock from './lock/ar.json';
import money from './money/ar.json';
import navigation from './navigation/ar.json';
import notifications from './notifications/ar.json';
import offline from './offline/ar.json';
import orders from './orders/ar.json';
import organisations from './organisations/ar.json';
import partnerAccounts from './partnerAccounts/ar.json';
import partners from './partners/ar.json';
import patientAccount from './patientAccount/ar.json';
import patientLinks from './patientLinks/ar.json';
import patientView from './patientView/ar.json';
import patients from './patients/ar.json';
import plans from './plans/ar.json';
import priceRequests from './priceRequests/ar.json';
import products from './products/ar.json';
import profile from './profile/ar.json';
import publicPage from './publicPage/ar.json';
import reports from './reports/ar.json';
import requests from './requests/ar.json';
import schedule from './schedule/ar.json';
import settings from './settings/ar.json';
import signIn from './signIn/ar.json';
import team from './team/ar.json';
import today from './today/ar.json';
import workingHours from './workingHours/ar.json';

export const arabicMessages = {
  academy,
  auditLog,
  casePrices,
  cases,
  checkout,
  commission,
  common,
  consents,
  customers,
  dataExport,
  deletion,
  estimates,
  expenses,
  explore,
  files,
  followUps,
  groupBuys,
  healthFile,
  imports,
  instalments,
  lock,
  money,
  navigation,
  notifications,
  offline,
  orders,
  organisations,
  partnerAccounts,
  partners,
  patientAccount,
  patientLinks,
  patientView,
  patients,
  plans,
  priceRequests,
  products,
  profile,
  publicPage,
  reports,
  requests,
  schedule,
  settings,
  signIn,
  team,
  today,
  workingHours,
} satisfies typeof englishMessages;
